import { runAction, useSubmit } from '../../../components/actions';
import { CairnMark } from '../../../components/CairnMark';
import { RowsCard } from '../../../components/Card';
import { LargeHeader } from '../../../components/Header';
import { IconTile } from '../../../components/Icon';
import { UNIT_SYSTEM_OPTIONS } from '../../../components/labels';
import { ListRow } from '../../../components/ListRow';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { MAIL_FAILURE_MESSAGE, useComposeMail } from '../../../components/useComposeMail';
import { formatWeight } from '../../../domain/bodyWeight';
import { useAppNavigation } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { spacing } from '../../../theme';
import { useProfile, useUpdateProfileMutation } from '../../profile/profileApi';
import { useListItemsQuery } from '../../shopping/shoppingApi';
import { useGetLatestWeightQuery } from '../../weight/weightApi';
import { LinkRow, ROW_ICON_SIZE } from '../components/LinkRow';
import { NotificationsRow } from '../components/NotificationsRow';
import { ProfileCard } from '../components/ProfileCard';

export function MoreScreen() {
  const { navigate } = useAppNavigation();
  const { version, supportEmail } = useServices().appInfo;
  const composeMail = useComposeMail();
  const { unitSystem } = useProfile();
  const [updateProfile] = useUpdateProfileMutation();
  const { data: latestWeight } = useGetLatestWeightQuery();
  const uncheckedCount = useListItemsQuery().data?.filter((item) => !item.checked).length;

  const contactSupport = useSubmit(
    () =>
      composeMail(
        {
          recipients: [supportEmail],
          subject: `Cairn ${version} support`,
          body: `\n\nCairn version ${version}`,
        },
        {
          message: `Mail isn’t set up on this phone. You can write to ${supportEmail} from anywhere.`,
          label: 'Copy address',
          text: supportEmail,
        },
      ),
    MAIL_FAILURE_MESSAGE,
  );

  return (
    <Screen>
      <LargeHeader overline="Tools and settings" title="More" />
      <ScrollContent>
        <ProfileCard onPress={() => navigate('Calculator')} />
        <RowsCard>
          <LinkRow
            icon="calculator-variant-outline"
            title="Block calculator"
            onPress={() => navigate('Calculator')}
          />
          <LinkRow
            icon="cart-outline"
            title="Shopping list"
            value={uncheckedCount ? `${uncheckedCount} to buy` : undefined}
            onPress={() => navigate('Shopping')}
          />
          <LinkRow
            icon="scale-bathroom"
            title="Weight"
            value={latestWeight ? formatWeight(latestWeight.weightKg, unitSystem) : undefined}
            onPress={() => navigate('Weight')}
          />
          <LinkRow
            icon="email-outline"
            title="Export meal notes"
            onPress={() => navigate('NotesExport')}
          />
        </RowsCard>
        <RowsCard>
          <ListRow
            title="Units"
            leading={<IconTile name="ruler" size={ROW_ICON_SIZE} />}
            trailing={
              <SegmentedControl
                label="Units"
                isOnCard
                options={UNIT_SYSTEM_OPTIONS}
                value={unitSystem}
                onChange={(value) => runAction(() => updateProfile({ unitSystem: value }).unwrap())}
              />
            }
          />
          <NotificationsRow />
          <LinkRow
            icon="book-open-outline"
            title="Paleo and Zone basics"
            onPress={() => navigate('Basics')}
          />
          <LinkRow icon="lifebuoy" title="Contact support" onPress={contactSupport} />
        </RowsCard>
        <Column gap="xs" align="center" style={{ padding: spacing.lg }}>
          <CairnMark size={28} />
          <Text preset="label">Cairn {version}</Text>
          <Text preset="secondary" color="textSecondary" align="center">
            Your records stay on this phone. There is no account and no tracking.
          </Text>
          <Text preset="secondary" color="textSecondary" align="center">
            Food data: USDA National Nutrient Database for Standard Reference, Release 28.
          </Text>
        </Column>
      </ScrollContent>
    </Screen>
  );
}
