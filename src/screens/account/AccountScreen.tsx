import { router } from 'expo-router';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/src/components/AppText';
import { Icon } from '@/src/components/Icon';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Screen, ScreenHeader } from '@/src/components/Screen';
import { useStore } from '@/src/hooks/useStore';
import { useIsOnline, useStorefront } from '@/src/hooks/useStorefront';
import { layout } from '@/src/theme/layout';
import { createStylesHook } from '@/src/theme/useColors';

import { OwnedPacks } from './OwnedPacks';
import { SignInPrompt } from './SignInPrompt';
import { useAccountActions } from './useAccountActions';

function AccountDetails({ email }: { email: string }) {
  const styles = useStyles();
  const { pendingAction, restorePurchases, signOut, confirmDeletion } = useAccountActions();
  const isDisabled = !useIsOnline() || pendingAction !== null;
  return (
    <ScrollView contentContainerStyle={layout.column}>
      <View style={styles.identity}>
        <View style={[layout.center, styles.avatar]}>
          <Icon name="account" size={36} color="accent" />
        </View>
        <AppText variant="header" isCentered>
          {email}
        </AppText>
      </View>
      <OwnedPacks />
      <ListSection footer="Restore checks your app store account for packs that aren’t listed here.">
        <ListRow icon="download" title="Downloads" hasChevron onPress={() => router.navigate('/downloads')} />
        <ListRow
          icon="retry"
          title={pendingAction === 'restore' ? 'Restoring…' : 'Restore purchases'}
          disabled={isDisabled}
          onPress={restorePurchases}
        />
      </ListSection>
      <ListSection footer="Your projects and downloaded packs stay on this device.">
        <ListRow icon="signOut" title="Sign out" onPress={signOut} />
        <ListRow
          icon="delete"
          title={pendingAction === 'delete' ? 'Deleting…' : 'Delete account'}
          titleColor="destructive"
          disabled={isDisabled}
          onPress={confirmDeletion}
        />
      </ListSection>
    </ScrollView>
  );
}

export function AccountScreen() {
  const { user } = useStore(useStorefront().session);
  return (
    <Screen>
      <ScreenHeader title="Account" />
      {user ? <AccountDetails email={user.email} /> : <SignInPrompt />}
    </Screen>
  );
}

const useStyles = createStylesHook((colors) => ({
  identity: { gap: 10, paddingVertical: 8 },
  avatar: { alignSelf: 'center', width: 72, height: 72, borderRadius: 36, backgroundColor: colors.accentTint },
}));
