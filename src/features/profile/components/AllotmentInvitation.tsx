import { Banner } from '../../../components/Banner';
import { useAppNavigation } from '../../../navigation/routes';

export function AllotmentInvitation() {
  const navigation = useAppNavigation();
  return (
    <Banner
      tone="primary"
      message="No daily allotment yet"
      action={{ label: 'Set allotment', onPress: () => navigation.navigate('Calculator') }}
    />
  );
}
