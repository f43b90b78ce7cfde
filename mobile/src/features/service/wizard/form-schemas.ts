import type { Language } from '@vos/domain/values/language';
import { MAX_NOTES_LENGTH } from '@vos/domain/values/limits';
import { formatWholeNumber, parseKilometres } from '@vos/domain/values/whole-number';
import { findOdometerError, MAX_ODOMETER_KM } from '@vos/domain/vehicles/odometer';
import { object, string } from 'yup';
import { wizardStrings } from './strings';

export function buildOdometerSchema(storedKm: number, language: Language) {
  const limits = { min: formatWholeNumber(storedKm), max: formatWholeNumber(MAX_ODOMETER_KM) };
  return object({
    odometerText: string()
      .defined()
      .test((text, { createError }) => {
        const reading = parseKilometres(text);
        const error =
          'error' in reading ? reading.error : findOdometerError(reading.value, storedKm);
        return (
          !error || createError({ message: wizardStrings[language](`odometer.${error}`, limits) })
        );
      }),
  });
}

export function buildNotesSchema(language: Language) {
  const message = wizardStrings[language]('notesTooLong', { max: MAX_NOTES_LENGTH });
  return object({ notes: string().defined().max(MAX_NOTES_LENGTH, message) });
}
