import { useTranslation } from 'react-i18next';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';

const FLOWS = [
  ['roads', 'grid'],
  ['tiles', 'map-outline'],
  ['search', 'magnify'],
  ['reports', 'map-marker-plus-outline'],
  ['sync', 'cloud-sync-outline'],
] as const;

/** Every way in which something about the driver leaves the phone. */
export function WhatLeaves() {
  const { t } = useTranslation();
  return (
    <Section title={t('legal.leaves.title')} note={t('legal.leaves.note')}>
      {FLOWS.map(([flow, icon]) => (
        <Row
          key={flow}
          icon={icon}
          title={t(`legal.leaves.${flow}.title`)}
          subtitle={t(`legal.leaves.${flow}.text`)}
        />
      ))}
    </Section>
  );
}
