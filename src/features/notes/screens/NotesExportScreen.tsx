import { skipToken } from '@reduxjs/toolkit/query/react';
import { useState } from 'react';

import { useSubmit } from '../../../components/actions';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/Field';
import { EqualColumns } from '../../../components/EqualColumns';
import { DateField } from '../../../components/form/PickerFields';
import { BackHeader } from '../../../components/Header';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { MAIL_FAILURE_MESSAGE, useComposeMail } from '../../../components/useComposeMail';
import { countDaysBetween, getTrailingRange } from '../../../domain/dates';
import { buildExportBody, getExportSubject } from '../../../domain/notesExport';
import { useFormatTime, useToday } from '../../../hooks/useClock';
import { useListMealsQuery } from '../../plan/planApi';
import { ExportPreview } from '../components/ExportPreview';
import { useListNotesQuery } from '../notesApi';

const PRESETS = [
  { value: 1, label: 'Today' },
  { value: 7, label: '7 days' },
  { value: 30, label: '30 days' },
  { value: 365, label: '1 year' },
];

/** Android passes the body in an intent of about 1 MB at most, as UTF-16, once per mail app. */
const MAX_INLINE_BODY_LENGTH = 50_000;

export function NotesExportScreen() {
  const today = useToday();
  const formatTime = useFormatTime();
  const composeMail = useComposeMail();
  const [range, setRange] = useState(getTrailingRange(today, 7));
  const isInverted = range.startDate > range.endDate;
  const query = useListNotesQuery(isInverted ? skipToken : range);
  const { data: meals = [] } = useListMealsQuery();

  const body = buildExportBody({ range, notes: query.data ?? [], meals, formatTime });
  const isAttachment = body.length > MAX_INLINE_BODY_LENGTH;

  const emailNotes = useSubmit(() => {
    const content = isAttachment
      ? {
          body: 'The notes are in the attached text file.',
          attachment: { fileName: 'cairn-meal-notes.txt', text: body },
        }
      : { body };
    return composeMail(
      { subject: getExportSubject(range), ...content },
      {
        message: 'Mail isn’t set up on this phone. Copy the text and paste it wherever you like.',
        label: 'Copy text',
        text: body,
      },
    );
  }, MAIL_FAILURE_MESSAGE);

  return (
    <Screen>
      <BackHeader title="Export meal notes" />
      <ScrollContent
        footer={
          <Button
            label="Email notes"
            icon="email-outline"
            disabled={!query.currentData}
            onPress={emailNotes}
          />
        }
      >
        <SegmentedControl
          label="Date range"
          options={PRESETS}
          value={range.endDate === today ? countDaysBetween(range.startDate, today) + 1 : null}
          onChange={(dayCount) => setRange(getTrailingRange(today, dayCount))}
        />
        <EqualColumns>
          <DateField
            label="From"
            allowsFuture
            value={range.startDate}
            onChange={(startDate) => setRange({ ...range, startDate })}
          />
          <DateField
            label="To"
            allowsFuture
            value={range.endDate}
            onChange={(endDate) => setRange({ ...range, endDate })}
          />
        </EqualColumns>
        {isInverted ? (
          <FieldError message="“From” is after “To”. Choose an earlier start or a later end." />
        ) : (
          <QueryView query={query}>
            {(notes) => <ExportPreview notes={notes} body={body} isAttachment={isAttachment} />}
          </QueryView>
        )}
      </ScrollContent>
    </Screen>
  );
}
