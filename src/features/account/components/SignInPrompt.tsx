import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StateView } from '../../../shared/components/StateView';

export function SignInPrompt() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StateView
      kind="empty"
      icon="account-circle-outline"
      title={t('account.prompt.title')}
      message={t('account.prompt.message')}
      action={{
        label: t('account.signIn.title'),
        onPress: () => navigation.navigate('SignIn'),
      }}
    />
  );
}
