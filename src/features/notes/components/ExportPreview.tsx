import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/Header';
import { Text } from '../../../components/Text';
import type { MealNote } from '../../../domain/meal';
import { formatCount } from '../../../domain/numbers';
import { spacing } from '../../../theme';

const MAX_PREVIEW_LENGTH = 3000;

interface ExportPreviewProps {
  notes: MealNote[];
  body: string;
  isAttachment: boolean;
}

export function ExportPreview({ notes, body, isAttachment }: ExportPreviewProps) {
  const dayCount = new Set(notes.map((note) => note.date)).size;
  const isShortened = body.length > MAX_PREVIEW_LENGTH;
  const summary = `${formatCount(notes.length, 'note')} over ${formatCount(dayCount, 'day')}`;
  return (
    <>
      {notes.length === 0 ? (
        <Banner
          icon="information"
          message="No notes on these days. You can write one for any meal in Log."
        />
      ) : (
        <Banner
          icon={isAttachment ? 'paperclip' : 'note-text-outline'}
          message={
            isAttachment ? `${summary}. That’s long, so it goes as an attached text file.` : summary
          }
        />
      )}
      <SectionTitle>Preview</SectionTitle>
      <Card style={{ padding: spacing.lg, gap: spacing.md }}>
        <Text preset="secondary" selectable>
          {isShortened ? `${body.slice(0, body.lastIndexOf('\n', MAX_PREVIEW_LENGTH))}\n…` : body}
        </Text>
        {isShortened && (
          <Text preset="label" color="primary">
            The preview stops here. The email has everything.
          </Text>
        )}
      </Card>
    </>
  );
}
