export type RefusalReason =
  | 'alreadyLogged'
  | 'badDate'
  | 'badSymptoms'
  | 'badTime'
  | 'futureDate'
  | 'futureTime'
  | 'lastTreatment'
  | 'missingRecord'
  | 'nameMissing'
  | 'nameTaken'
  | 'needsPremium'
  | 'notConfirmed'
  | 'rangeBackwards'
  | 'readOnly'
  | 'scoreMissing'
  | 'skippedTime'
  | 'tooLong'
  | 'tooManyReminders'
  | 'tooManyTreatments';

export type FieldName =
  'conditionScore' | 'confirmation' | 'date' | 'from' | 'name' | 'note' | 'place' | 'time' | 'to';

/** Input that a rule turns down. It holds none of the user's text, so it is safe in a log. */
export class Refusal extends Error {
  constructor(
    readonly reason: RefusalReason,
    readonly field?: FieldName,
    readonly limit?: number,
  ) {
    super(reason);
  }
}
