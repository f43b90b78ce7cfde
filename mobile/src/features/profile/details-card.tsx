import { useNavigation } from '@react-navigation/native';
import type { User } from '@vos/domain/profile/contract';
import { formatPhone } from '@vos/domain/values/phone';
import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { useStrings } from '../../i18n/use-strings';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { profileStrings } from './strings';

export function DetailsCard({ user: { name, phone, email } }: { user: User }) {
  const t = useStrings(profileStrings);
  const navigation = useNavigation();
  return (
    <Card flush>
      <ListRow
        icon={UserRound}
        title={name || t('addName')}
        subtitle={name && t('name')}
        onPress={() => navigation.navigate('EditName')}
      />
      <ListRow icon={Smartphone} title={formatPhone(phone)} subtitle={t('phoneHint')} />
      <ListRow
        icon={Mail}
        title={email ?? t('addEmail')}
        subtitle={t(email ? 'emailConfirmed' : 'addEmailHint')}
        onPress={() => navigation.navigate('EditEmail')}
      />
    </Card>
  );
}
