import { useTranslation } from 'react-i18next';
import { MAX_NOTE_LENGTH } from '../../../core/api/reports';
import { Choices } from '../../../shared/components/Choices';
import { Field } from '../../../shared/components/Field';

const USUAL = ['unconfirmed', 'known', 'misplaced'] as const;

interface Props {
  reason: string;
  missing: boolean;
  onChange(reason: string): void;
}

export function ReasonField({ reason, missing, onChange }: Props) {
  const { t } = useTranslation();
  const usual: string[] = USUAL.map(name => t(`reports.reject.${name}`));
  const ownWords = reason !== '' && !usual.includes(reason);
  return (
    <>
      <Field
        multiline
        label={t('reports.reject.reason')}
        hint={t('reports.reject.hint')}
        error={missing ? t('reports.reject.missing') : null}
        maxLength={MAX_NOTE_LENGTH}
        value={reason}
        onChangeText={onChange}
      />
      {!ownWords && (
        <Choices
          label={t('reports.reject.usual')}
          options={usual.map(text => ({ value: text, label: text }))}
          value={reason}
          onChange={onChange}
        />
      )}
    </>
  );
}
