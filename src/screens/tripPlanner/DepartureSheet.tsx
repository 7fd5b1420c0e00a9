// Chooses the date and time of departure, in Winnipeg time.

import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import { useDependencies } from '../../context/DependenciesContext';
import { useNow } from '../../context/NowContext';
import { MINUTE_MS } from '../../domain/time/durations';
import { formatInstant } from '../../domain/time/formatTime';
import {
  toCalendarDate,
  toClockTime,
  toInstant,
} from '../../domain/time/winnipegTime';
import { useWinnipegTimeNote } from '../../hooks/useWinnipegTimeNote';

const TIME_STEP_MS = 5 * MINUTE_MS;

interface Props {
  /** Epoch milliseconds. */
  initialDepartAt: number;
  /** Called with null to leave now. */
  onChoose(departAt: number | null): void;
  onClose(): void;
}

export function DepartureSheet({
  initialDepartAt,
  onChoose,
  onClose,
}: Props): ReactElement {
  const { DateTimePicker } = useDependencies();
  const now = useNow();
  const timeNote = useWinnipegTimeNote();
  const nextStep = now - (now % TIME_STEP_MS) + TIME_STEP_MS;
  const [departAt, setDepartAt] = useState(
    initialDepartAt > now ? initialDepartAt : nextStep
  );
  const [field, setField] = useState<'time' | 'date'>('time');
  const date = toCalendarDate(departAt);
  const time = toClockTime(departAt);
  const hasPassed = departAt < now;

  return (
    <Sheet title="When do you leave?" onClose={onClose}>
      {/* Two iOS wheels at once would not fit a small phone. */}
      <SegmentedControl<typeof field>
        label="Part to change"
        options={[
          { value: 'time', label: 'Time', icon: Clock },
          { value: 'date', label: 'Day', icon: Calendar },
        ]}
        selectedValue={field}
        onSelect={setField}
      />
      {field === 'date' ? (
        <DateTimePicker
          mode="date"
          label="Departure date"
          value={date}
          minimumDate={toCalendarDate(now)}
          onChange={chosenDate => setDepartAt(toInstant(chosenDate, time))}
        />
      ) : (
        <DateTimePicker
          mode="time"
          label="Departure time"
          value={time}
          onChange={chosenTime => setDepartAt(toInstant(date, chosenTime))}
        />
      )}
      {timeNote && (
        <AppText variant="secondary" tone="muted" isCentered>
          {timeNote}
        </AppText>
      )}
      {hasPassed && (
        <Notice
          icon={TriangleAlert}
          tone="caution"
          text="That time has passed. Choose a later time or day."
        />
      )}
      <Button
        label={`Leave at ${formatInstant(departAt, now)}`}
        isDisabled={hasPassed}
        onPress={() => onChoose(departAt)}
      />
      <Button
        kind="secondary"
        label="Leave now"
        onPress={() => onChoose(null)}
      />
    </Sheet>
  );
}
