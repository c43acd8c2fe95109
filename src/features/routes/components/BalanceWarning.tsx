import { useTranslation } from 'react-i18next';
import type { Route } from '../../../core/api/geo';
import { formatMoney } from '../../../i18n/format';
import { Text } from '../../../shared/components/Text';
import { useSettings } from '../../../store/settings';

/** Says before departure that the ETC balance will not cover the fees that are known. */
export function BalanceWarning({ route }: { route: Route }) {
  const { t } = useTranslation();
  const balanceVnd =
    useSettings(settings => settings.etcBalanceVnd) ?? Infinity;
  if (balanceVnd >= route.tollKnownVnd) return null;
  return (
    <Text role="alert" variant="label" color="caution">
      {t('trip.compare.shortfall', {
        balance: formatMoney(balanceVnd),
        missing: formatMoney(route.tollKnownVnd - balanceVnd),
      })}
    </Text>
  );
}
