import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Sighting } from '../../../core/api/reports';
import { distanceM } from '../../../core/geo/point';
import type { Hazard } from '../../../core/hazards/hazard';
import { formatDistance } from '../../../i18n/format';
import { hazardTitle } from '../../../i18n/hazardText';
import { HazardSign } from '../../../shared/components/HazardSign';
import { Icon } from '../../../shared/components/Icon';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { Tappable } from '../../../shared/components/Tappable';
import { colors } from '../../../shared/constants/theme';
import { ANY_VEHICLE, directionText } from '../../reports/wording';
import type { EditForm } from '../editForm';

interface OptionProps {
  title: string;
  subtitle: string;
  leading: ReactNode;
  selected: boolean;
  onPress(): void;
}

function Option({ selected, onPress, ...row }: OptionProps) {
  return (
    <Tappable
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={selected && styles.selected}
    >
      <Row
        {...row}
        trailing={
          <Icon
            name={selected ? 'radiobox-marked' : 'radiobox-blank'}
            color={selected ? 'accent' : 'outline'}
          />
        }
      />
    </Tappable>
  );
}

interface Props {
  sighting: Sighting;
  nearby: readonly Hazard[];
  form: EditForm;
  onPick(target: Hazard | null): void;
}

/** Whether the report becomes a new hazard, or changes one nearby. */
export function TargetField({ sighting, nearby, form, onPick }: Props) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('reports.review.target')}>
      <Section
        title={t('reports.review.target')}
        note={nearby.length === 0 ? t('reports.review.noneNearby') : undefined}
      >
        <Option
          title={t('reports.review.add')}
          subtitle={t('reports.review.addHint')}
          leading={<Icon name="plus-circle-outline" size={36} color="accent" />}
          selected={form.action === 'add'}
          onPress={() => onPick(null)}
        />
        {nearby.map(hazard => (
          <Option
            key={hazard.id}
            title={hazardTitle(hazard, ANY_VEHICLE)}
            subtitle={t('reports.review.nearby', {
              distance: formatDistance(distanceM(sighting, hazard)),
              direction: directionText(hazard.bearingDeg),
            })}
            leading={
              <HazardSign hazard={hazard} vehicle={ANY_VEHICLE} size={36} />
            }
            selected={form.hazardId === hazard.id}
            onPress={() => onPick(hazard)}
          />
        ))}
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({
  selected: { backgroundColor: colors.accentFill },
});
