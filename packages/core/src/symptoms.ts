import * as v from 'valibot';
import {
  CONDITION_SCORES,
  SEVERITIES,
  SYMPTOM_TYPES,
  type ConditionScore,
  type Symptom,
} from './records';
import { Refusal } from './refusal';

export function checkScore(score: number | null): ConditionScore {
  if (!v.is(v.picklist(CONDITION_SCORES), score))
    throw new Refusal('scoreMissing', 'conditionScore');
  return score;
}

/** Each type once, in the order of the chips. */
export function cleanSymptoms(symptoms: Symptom[]): Symptom[] {
  const symptom = v.strictObject({
    type: v.picklist(SYMPTOM_TYPES),
    severity: v.picklist(SEVERITIES),
  });
  if (!v.is(v.array(symptom), symptoms)) throw new Refusal('badSymptoms');
  return SYMPTOM_TYPES.flatMap((type) => symptoms.find((entry) => entry.type === type) ?? []);
}
