import { useState } from 'react';
import { dateStrings } from '../../common/strings/dates';
import { navigationStrings } from '../../common/strings/navigation';
import { Button } from '../../components/buttons/Button';
import { Chip, ChipRow } from '../../components/buttons/Chip';
import { Banner } from '../../components/feedback/Banner';
import { Field } from '../../components/forms/Field';
import { Screen } from '../../components/layout/Screen';
import { useAnswerDateCheckInMutation } from '../../redux/dates/datesApi';
import { formatAppointment } from '../../utils/format';
import { toFailure } from '../../utils/network/errors';

/** @import { CheckInAnswers, DateCheckIn } from '../../common/rules' */

const strings = dateStrings.checkIn;
const QUESTIONS = /** @type {const} */ (['met', 'feltSafe']);

/** @param {{ checkIn: DateCheckIn, onAnswered: (answers: CheckInAnswers) => void }} props */
export function Questions({ checkIn: { id, person, startsAt }, onAnswered }) {
  const [send, { error, isLoading }] = useAnswerDateCheckInMutation();
  const [answers, setAnswers] = useState(/** @type {Partial<CheckInAnswers>} */ ({}));
  const [wasSubmitted, setWasSubmitted] = useState(false);

  async function submit() {
    setWasSubmitted(true);
    const { met, feltSafe } = answers;
    if (met === undefined || feltSafe === undefined) return;
    if ((await send({ id, met, feltSafe })).data) onAnswered({ met, feltSafe });
  }

  const footer = (
    <>
      <Banner tone="error" message={error && toFailure(error).message} />
      <Button label={strings.send} busy={isLoading} onPress={submit} />
    </>
  );

  return (
    <Screen title={navigationStrings.titles.DateCheckIn} footer={footer}>
      <Banner
        icon="lock-closed-outline"
        message={strings.intro(person.displayName, formatAppointment(startsAt))}
      />
      {QUESTIONS.map((question) => (
        <Field
          key={question}
          label={strings[question]}
          error={wasSubmitted && !(question in answers) ? strings.unanswered : undefined}
        >
          <ChipRow role="radiogroup" aria-label={strings[question]}>
            {[true, false].map((answer) => (
              <Chip
                key={String(answer)}
                choice="radio"
                label={answer ? strings.yes : strings.no}
                selected={answers[question] === answer}
                onPress={() => setAnswers({ ...answers, [question]: answer })}
              />
            ))}
          </ChipRow>
        </Field>
      ))}
    </Screen>
  );
}
