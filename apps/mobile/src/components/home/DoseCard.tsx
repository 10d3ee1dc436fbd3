import {
  addDays,
  doseOn,
  mayCountForYesterday,
  timeOf,
  writableTreatments,
  type Day,
  type DoseMark,
} from '@holdwell/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { radius, space, TARGET_SIZE } from '../../constants/layout';
import { openDose } from '../../hooks/navigation';
import { useRuntime, useShownTreatment } from '../../hooks/use-app';
import { useSingleFlight } from '../../hooks/use-single-flight';
import { themedStyles } from '../../hooks/use-theme';
import { strings } from '../../i18n';
import { logDose } from '../../services/doses';
import { attempt } from '../../store/notice-store';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { LiveText, Text } from '../Text';
import { Touchable } from '../Touchable';

const TALL_SCREEN = 740;

function describeLastDose(dose: DoseMark | null, today: Day): string {
  if (!dose) return strings.home.noDoses;
  // After a flight west, "Last dose: Tomorrow" would read as a mistake.
  const day = (dose.date > today ? strings.dates.short : strings.dates.relative)(dose.date, today);
  return strings.home.lastDose(`${day}, ${timeOf(dose.takenAt)}`);
}

export function DoseCard(): ReactNode {
  const app = useRuntime();
  const styles = useStyles();
  const tall = useWindowDimensions().height >= TALL_SCREEN;
  const { id, name, today, dose, lastDose, mayMove } = useShownTreatment((treatment, snapshot) => ({
    id: treatment.id,
    // With two treatments the selector above has the name.
    name: writableTreatments(snapshot).length === 1 ? treatment.name : null,
    today: snapshot.moment.today,
    dose: doseOn(treatment, snapshot.moment.today),
    lastDose: treatment.lastDose,
    mayMove: mayCountForYesterday(treatment, snapshot.moment),
  }));

  // The database decides whether today is logged, since midnight may have passed this instant.
  const logOrEdit = useSingleFlight(() =>
    attempt(async () => {
      const logged = await logDose(app, id);
      if (!logged) openDose(id, app.stored().moment.today);
    }),
  );

  const status = dose ? strings.home.loggedAt(timeOf(dose.takenAt)) : strings.home.notLogged;
  const detail = dose ? strings.home.tapToEdit : describeLastDose(lastDose, today);
  return (
    <Card soft style={styles.card}>
      <View style={styles.status}>
        <Touchable
          label={[name, status, detail].filter(Boolean).join('. ')}
          onPress={() => openDose(id, today)}
          style={[styles.status, styles.fill]}
        >
          <View style={styles.fill}>
            {name !== null && (
              <Text variant="label" tone="strong">
                {name}
              </Text>
            )}
            <LiveText variant="headline">{status}</LiveText>
            <Text variant="caption" tone="secondary">
              {detail}
            </Text>
          </View>
          {!mayMove && <Icon name={dose ? 'checkmark-circle' : 'ellipse-outline'} size={44} />}
        </Touchable>
        {mayMove && <CountForYesterday today={today} />}
      </View>
      <Touchable
        label={strings.home.logDose}
        accessibilityHint={dose && strings.home.opensEdit}
        onPress={logOrEdit}
        style={[styles.button, tall && styles.tallButton, dose && styles.quietButton]}
      >
        <Text variant="title" tone={dose ? 'secondary' : 'onStrong'}>
          {strings.home.logDose}
        </Text>
      </Touchable>
    </Card>
  );
}

function CountForYesterday({ today }: { today: Day }): ReactNode {
  const params = { date: addDays(today, -1), moveFrom: today };
  return (
    <Touchable
      label={strings.home.countForYesterday}
      onPress={() => router.navigate({ pathname: '/dose/[date]', params })}
      style={useStyles().move}
    >
      <Text variant="caption" tone="strong" centered>
        {strings.home.countForYesterdayOnTwoLines}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  card: { gap: space.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  move: {
    minHeight: TARGET_SIZE,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: theme.strong,
    borderRadius: radius.control,
    backgroundColor: theme.card,
  },
  button: {
    minHeight: 88,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: theme.strong,
    borderRadius: radius.control,
    backgroundColor: theme.strong,
  },
  tallButton: { minHeight: 128 },
  quietButton: { borderColor: theme.control, backgroundColor: theme.card },
}));
