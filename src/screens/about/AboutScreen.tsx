import { Linking, ScrollView, StyleSheet, View } from 'react-native';

import appConfig from '@/app.json';
import licenseTexts from '@/assets/licenses.json';
import { AppText } from '@/src/components/AppText';
import { Dialog } from '@/src/components/dialogs/Dialog';
import { runAction } from '@/src/components/dialogs/dialogs';
import { presentDialog } from '@/src/components/dialogs/dialogStack';
import { ListRow } from '@/src/components/ListRow';
import { ListSection } from '@/src/components/ListSection';
import { Logo } from '@/src/components/Logo';
import { Screen, ScreenHeader } from '@/src/components/Screen';
import { layout } from '@/src/theme/layout';

const LGPL_LIBRARIES = [
  {
    name: 'LAME',
    purpose: 'MP3 encoding',
    owner: 'The LAME Project',
    license: 'LGPL 2.0',
    sourceUrl: 'https://lame.sourceforge.io/',
  },
  {
    name: 'FFmpeg',
    purpose: 'Audio decoding',
    owner: 'the FFmpeg developers',
    license: 'LGPL 2.1',
    sourceUrl: 'https://ffmpeg.org/download.html',
  },
] as const;

function showLicense(license: keyof typeof licenseTexts): void {
  void presentDialog((close) => (
    <Dialog title={`GNU ${license}`} buttons={[{ label: 'Done', onPress: () => close(null) }]}>
      {licenseTexts[license].map((paragraph, index) => (
        <AppText key={index} variant="footnote" style={[layout.inset, styles.paragraph]}>
          {paragraph}
        </AppText>
      ))}
    </Dialog>
  ));
}

function SourceCodeRow({ name, url }: { name: string; url: string }) {
  return (
    <ListRow
      title={`${name} source code`}
      role="link"
      hasChevron
      onPress={() => runAction('Couldn’t open the link', () => Linking.openURL(url))}
    />
  );
}

export function AboutScreen() {
  return (
    <Screen>
      <ScreenHeader title="About" />
      <ScrollView contentContainerStyle={layout.column}>
        <View style={[layout.center, styles.identity]}>
          <Logo size={96} />
          <AppText variant="title">Chopwax</AppText>
          <AppText variant="caption" color="secondaryText">{`Version ${appConfig.expo.version}`}</AppText>
        </View>
        {LGPL_LIBRARIES.map(({ name, purpose, owner, license, sourceUrl }) => (
          <ListSection
            key={name}
            title={`${purpose} by ${name}`}
            footer={`${name} is © ${owner} and comes with no warranty. Chopwax uses it unmodified, as a separate library that you may replace under the GNU ${license} or later.`}
          >
            <ListRow title={`${name} license`} value={license} hasChevron onPress={() => showLicense(license)} />
            <SourceCodeRow name={name} url={sourceUrl} />
          </ListSection>
        ))}
        <ListSection
          title="Audio file reading by Mediabunny"
          footer="Mediabunny is © Vanilagy and contributors. Chopwax uses it unmodified under the Mozilla Public License 2.0."
        >
          <SourceCodeRow name="Mediabunny" url="https://github.com/Vanilagy/mediabunny" />
        </ListSection>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ identity: { paddingVertical: 16, gap: 2 }, paragraph: { marginBottom: 8 } });
