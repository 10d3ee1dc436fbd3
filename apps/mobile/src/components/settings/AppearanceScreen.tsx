import { DARK_MODES, THEME_COLORS, type Appearance } from '@holdwell/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius } from '../../constants/layout';
import { useRuntime, useSnapshot } from '../../hooks/use-app';
import { strings } from '../../i18n';
import { setAppearance } from '../../services/settings';
import { attempt } from '../../store/notice-store';
import { Card } from '../Card';
import { ChoiceField } from '../form/ChoiceField';
import { PremiumOnly } from '../paywall/PremiumOnly';
import { Screen } from '../Screen';

export function AppearanceScreen(): ReactNode {
  const app = useRuntime();
  const settings = useSnapshot((snapshot) => snapshot.settings);
  const text = strings.appearance;
  const save = (change: Partial<Appearance>): Promise<void> =>
    attempt(() => setAppearance(app, change));
  return (
    <PremiumOnly feature="appearance">
      <Screen title={text.title}>
        <Card>
          <ChoiceField
            label={text.color}
            options={THEME_COLORS}
            labelOf={(color) => text.colors[color]}
            markOf={(color) => <View style={[styles.swatch, { backgroundColor: color }]} />}
            value={settings.themeColor}
            onChange={(themeColor) => save({ themeColor })}
          />
        </Card>
        <Card>
          <ChoiceField
            label={text.mode}
            options={DARK_MODES}
            labelOf={(mode) => text.modes[mode]}
            value={settings.darkMode}
            onChange={(darkMode) => save({ darkMode })}
          />
        </Card>
      </Screen>
    </PremiumOnly>
  );
}

const styles = StyleSheet.create({ swatch: { width: 16, height: 16, borderRadius: radius.round } });
