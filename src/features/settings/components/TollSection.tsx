import { useTranslation } from 'react-i18next';
import { TOLL_GROUPS } from '../../../core/vehicles/vehicles';
import { Choices } from '../../../shared/components/Choices';
import { Section } from '../../../shared/components/Section';
import { Text } from '../../../shared/components/Text';
import { changeSettings, useVehicle } from '../../../store/settings';
import { NumberField } from './NumberField';

export function TollSection() {
  const { t } = useTranslation();
  const { tollGroup } = useVehicle();
  return (
    <Section padded title={t('settings.toll.title')}>
      {tollGroup === null ? (
        <Text color="secondary">{t('settings.toll.free')}</Text>
      ) : (
        <>
          <NumberField
            name="etcBalanceVnd"
            label={t('settings.toll.balance')}
            unit={t('settings.toll.unit')}
            placeholder={t('settings.toll.unset')}
            hint={t('settings.toll.hint')}
          />
          <Choices
            label={t('settings.toll.group')}
            options={TOLL_GROUPS.map(value => ({
              value,
              label: String(value),
            }))}
            value={tollGroup}
            hint={t(`settings.toll.groups.${tollGroup}`)}
            onChange={group => changeSettings({ tollGroup: group })}
          />
        </>
      )}
    </Section>
  );
}
