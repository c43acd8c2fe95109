import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReportType } from '../../../core/reports/types';
import { Choices } from '../../../shared/components/Choices';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import { subjectTitle } from '../wording';
import { SubjectSign } from './SubjectSign';
import { SubjectTiles } from './SubjectTiles';

const GROUPS = ['camera', 'speed', 'sign', 'change'] as const;
type Group = (typeof GROUPS)[number];

const GROUP_OF: Record<ReportType['kind'], Group> = {
  camera: 'camera',
  speed_limit: 'speed',
  zone_entry: 'speed',
  zone_exit: 'speed',
  sign: 'sign',
  toll: 'sign',
  change: 'change',
};

interface Props<Type> {
  types: readonly Type[];
  /** Null while one is being chosen. */
  value: Type | null;
  onChange(type: Type | null): void;
}

/** The tiles fold into one row once a type is chosen, which brings the other fields into view. */
export function TypeField<Type extends ReportType>({
  types,
  value,
  onChange,
}: Props<Type>) {
  const { t } = useTranslation();
  const [group, setGroup] = useState<Group>('camera');
  const typesIn = (name: Group) =>
    types.filter(type => GROUP_OF[type.kind] === name);

  if (value) {
    return (
      <Section>
        <Row
          leading={<SubjectSign subject={value} size={44} />}
          title={subjectTitle(value)}
          value={t('reports.form.changeType')}
          onPress={() => {
            setGroup(GROUP_OF[value.kind]);
            onChange(null);
          }}
        />
      </Section>
    );
  }
  return (
    <>
      <Choices<Group>
        label={t('reports.form.type')}
        options={GROUPS.filter(name => typesIn(name).length > 0).map(name => ({
          value: name,
          label: t(`reports.group.${name}`),
        }))}
        value={group}
        onChange={setGroup}
      />
      <SubjectTiles<Type> subjects={typesIn(group)} onPick={onChange} />
    </>
  );
}
