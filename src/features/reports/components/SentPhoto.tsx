import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../shared/components/Banner';
import { Button } from '../../../shared/components/Button';
import { useRequest } from '../../../shared/hooks/useRequest';
import { callAsUser } from '../../../store/account/state';
import { Photo } from './Photo';

interface Props {
  reportId: string;
  /** Otherwise it waits for a tap, as a photo costs up to 400 KB of mobile data. */
  atOnce?: boolean;
}

export function SentPhoto({ reportId, atOnce = false }: Props) {
  const { t } = useTranslation();
  const [wanted, setWanted] = useState(atOnce);
  const load = useCallback(
    () => callAsUser('reportPhoto', { id: reportId }),
    [reportId],
  );
  const { data, error, loading, retry } = useRequest(wanted ? load : null);

  if (data) return <Photo base64={data.photo} />;
  if (error) {
    return (
      <Banner
        tone="caution"
        text={t(`errors.${error}`)}
        action={{ label: t('common.retry'), onPress: retry }}
      />
    );
  }
  return (
    <Button
      kind="secondary"
      icon="image-outline"
      label={t('reports.photo.show')}
      busy={loading}
      onPress={() => setWanted(true)}
    />
  );
}
