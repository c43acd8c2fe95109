import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionDialog } from '../../../shared/components/ActionDialog';
import { Row } from '../../../shared/components/Row';
import { Section } from '../../../shared/components/Section';
import type { User } from '../../../shared/services/remote';
import { deleteAccount } from '../../../store/account';
import { signOut, useUser } from '../../../store/account/state';
import { useSync } from '../../../store/account/sync';
import { useOutbox } from '../../../store/reports/outbox';
import { SyncRow } from './SyncRow';

function SignOutDialog({
  userId,
  onClose,
}: {
  userId: string;
  onClose(): void;
}) {
  const { t } = useTranslation();
  const withdrawing = useSync().withdrawing.includes(userId);
  const unsent = useOutbox().reports.some(({ ownerId }) => ownerId === userId);
  return (
    <ActionDialog
      title={t('account.signOut.title')}
      message={[
        t('account.signOut.message'),
        withdrawing && t('account.signOut.withdrawing'),
        unsent && t('account.signOut.unsent'),
      ]
        .filter(Boolean)
        .join('\n\n')}
      confirmLabel={t('account.signOut.confirm')}
      action={signOut}
      onClose={onClose}
    />
  );
}

function SignedIn({ user }: { user: User }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [asking, setAsking] = useState<'signOut' | 'delete' | null>(null);
  const close = () => setAsking(null);
  return (
    <>
      <Section title={t('account.title')}>
        <Row
          icon={user.provider}
          title={user.name ?? t(`account.provider.${user.provider}`)}
          subtitle={user.email ?? undefined}
        />
        <Row
          icon="flag-outline"
          title={t('reports.mine.title')}
          onPress={() => navigation.navigate('MyReports')}
        />
        {user.role === 'moderator' && (
          <Row
            icon="shield-check-outline"
            title={t('reports.queue.title')}
            onPress={() => navigation.navigate('Moderation')}
          />
        )}
        <SyncRow userId={user.id} />
        <Row
          icon="logout"
          title={t('account.signOut.confirm')}
          onPress={() => setAsking('signOut')}
        />
        <Row
          danger
          icon="account-remove-outline"
          title={t('account.delete.row')}
          onPress={() => setAsking('delete')}
        />
      </Section>
      {asking === 'signOut' && (
        <SignOutDialog userId={user.id} onClose={close} />
      )}
      {asking === 'delete' && (
        <ActionDialog
          danger
          title={t('account.delete.title')}
          message={t('account.delete.message')}
          confirmLabel={t('account.delete.confirm')}
          action={deleteAccount}
          onClose={close}
        />
      )}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  if (user) return <SignedIn user={user} />;
  return (
    <Section title={t('account.title')}>
      <Row
        icon="account-circle-outline"
        title={t('account.signIn.title')}
        subtitle={t('account.guest')}
        onPress={() => navigation.navigate('SignIn')}
      />
    </Section>
  );
}
