import { useTranslation } from 'react-i18next';
import { Choices } from '../../../shared/components/Choices';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { Sheet } from '../../../shared/components/Sheet';
import { Toggle } from '../../../shared/components/Toggle';
import { changeSettings, useSettings } from '../../../store/settings';

const THEMES = ['auto', 'day', 'night'] as const;

export function LayersSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { mapLayer, mapTheme } = useSettings();
  return (
    <Sheet title={t('map.layers.title')} onClose={onClose}>
      <Section>
        <Row
          icon="satellite-variant"
          title={t('map.layers.satellite')}
          trailing={
            <Toggle
              label={t('map.layers.satellite')}
              value={mapLayer === 'satellite'}
              onChange={on =>
                changeSettings({ mapLayer: on ? 'satellite' : 'standard' })
              }
            />
          }
        />
      </Section>
      <Choices
        label={t('map.layers.theme')}
        options={THEMES.map(value => ({
          value,
          label: t(`map.layers.${value}`),
        }))}
        value={mapTheme}
        onChange={value => changeSettings({ mapTheme: value })}
      />
    </Sheet>
  );
}
