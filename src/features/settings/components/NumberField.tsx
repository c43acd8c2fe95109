import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { parseDecimal, parseMoney } from '../../../core/numbers';
import {
  SETTING_RANGES,
  settingsSchema,
} from '../../../core/settings/settings';
import { formatDecimal } from '../../../i18n/format';
import { Field } from '../../../shared/components/Field';
import { changeSettings, useSettings } from '../../../store/settings';

/** `35.0` is on its way to `35.000`, so an error waits for a pause in the typing. */
const ERROR_DELAY_MS = 700;

interface Props {
  name: 'heightM' | 'widthM' | 'weightT' | 'etcBalanceVnd';
  label: string;
  unit: string;
  /** What an empty field stands for. */
  placeholder: string;
  hint?: string;
}

/** Saves each valid figure as it is typed. While the text is not valid, the old figure holds. */
export function NumberField({ name, ...field }: Props) {
  const { t } = useTranslation();
  const saved = useSettings(settings => settings[name]);
  const [draft, setDraft] = useState<{
    text: string;
    valid: boolean;
    before: number | null;
  }>();
  const [paused, setPaused] = useState(false);
  const money = name === 'etcBalanceVnd';

  useEffect(() => {
    if (!draft || draft.valid) return;
    const timer = setTimeout(() => setPaused(true), ERROR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft]);

  const type = (text: string) => {
    const value = (money ? parseMoney : parseDecimal)(text.trim());
    const valid =
      value === null
        ? !text.trim()
        : settingsSchema.shape[name].safeParse(value).success;
    const before = draft ? draft.before : saved;
    setDraft({ text, valid, before });
    if (valid) setPaused(false);
    changeSettings({ [name]: valid ? value : before });
  };

  const { min, max } = SETTING_RANGES[name];
  const error = t(
    money ? 'settings.toll.invalid' : 'settings.vehicle.invalid',
    {
      min: formatDecimal(min),
      max: formatDecimal(max),
    },
  );
  return (
    <Field
      {...field}
      inputMode={money ? 'numeric' : 'decimal'}
      maxLength={20}
      value={draft?.text ?? (saved === null ? '' : formatDecimal(saved))}
      error={paused ? error : null}
      onChangeText={type}
      onBlur={() => draft?.valid && setDraft(undefined)}
    />
  );
}
