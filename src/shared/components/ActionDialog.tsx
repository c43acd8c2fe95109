import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { Banner } from './Banner';
import { ConfirmDialog } from './ConfirmDialog';

interface Props {
  title: string;
  message: string;
  confirmLabel: string;
  danger?: boolean;
  action(): Promise<unknown>;
  onClose(): void;
}

/** Confirms something that can fail. It stays open, with the reason, until that works. */
export function ActionDialog({ action, onClose, ...dialog }: Props) {
  const { t } = useTranslation();
  const { busy, error, run } = useAction();
  return (
    <ConfirmDialog
      {...dialog}
      visible
      busy={busy}
      onCancel={onClose}
      onConfirm={async () => (await run(action)) && onClose()}
    >
      {error && <Banner tone="danger" text={t(`errors.${error}`)} />}
    </ConfirmDialog>
  );
}
