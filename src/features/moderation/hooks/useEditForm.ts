import { useState } from 'react';
import type { Sighting } from '../../../core/api/reports';
import type { Hazard } from '../../../core/hazards/hazard';
import { formFor, suggestedForm, type EditForm } from '../editForm';

/** Each target keeps its own form, so looking at another loses nothing that was typed. */
export function useEditForm(sighting: Sighting, nearby: readonly Hazard[]) {
  const [form, setForm] = useState(() => suggestedForm(sighting, nearby));
  const [others, setOthers] = useState<EditForm[]>([]);
  const [edited, setEdited] = useState(false);

  function change(fields: Partial<EditForm>): void {
    setForm(before => ({ ...before, ...fields }));
    setEdited(true);
  }

  function pickTarget(target: Hazard | null): void {
    const forms = [form, ...others].filter(({ action }) => action !== null);
    const known = forms.find(
      ({ hazardId }) => hazardId === (target?.id ?? null),
    );
    setForm(known ?? formFor(sighting, target));
    setOthers(forms.filter(each => each !== known));
  }

  return { form, edited, change, pickTarget };
}
