import { doseOn, shownTreatment, writableTreatments } from '@holdwell/core';
import type { ReactNode } from 'react';
import { radius, space, TARGET_SIZE } from '../constants/layout';
import { useRuntime, useSnapshot } from '../hooks/use-app';
import { themedStyles } from '../hooks/use-theme';
import { strings } from '../i18n';
import { selectTreatment } from '../services/treatments';
import { attempt } from '../store/notice-store';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Appears when two treatments are active, and ticks those that are logged today. */
export function TreatmentSelector(): ReactNode {
  const app = useRuntime();
  const styles = useStyles();
  const treatments = useSnapshot((snapshot) =>
    writableTreatments(snapshot).map((treatment) => ({
      id: treatment.id,
      name: treatment.name,
      logged: doseOn(treatment, snapshot.moment.today) !== undefined,
      selected: treatment === shownTreatment(snapshot),
    })),
  );
  if (treatments.length < 2) return null;
  return (
    <Row role="radiogroup" aria-label={strings.common.treatment}>
      {treatments.map(({ id, name, logged, selected }) => (
        <Touchable
          key={id}
          role="radio"
          label={strings.home.treatmentState(name, logged)}
          aria-checked={selected}
          onPress={() => attempt(() => selectTreatment(app, id))}
          style={[styles.option, selected && styles.selected]}
        >
          <Icon
            name={logged ? 'checkmark-circle' : 'ellipse-outline'}
            tone={selected ? 'onStrong' : 'strong'}
          />
          <Text variant="label" tone={selected ? 'onStrong' : 'text'}>
            {name}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  option: {
    flexGrow: 1,
    minWidth: '40%',
    maxWidth: '100%',
    minHeight: TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: theme.soft,
  },
  selected: { backgroundColor: theme.strong },
}));
