import { useOpenKeyMapEditor } from '../../hooks/useOpenKeyMapEditor';
import { IDEAS, type IdeaId } from '../../services/ideas/ideas';
import { NEW_RECORD_ID } from '../../services/model/factories';
import {
  Button,
  Column,
  EmptyState,
  KeyCap,
  ListCard,
  ListRow,
  Row,
  SectionTitle,
  type IconName,
} from '../ui';

const IDEA_ICONS: Record<IdeaId, IconName> = {
  flashlight: 'flashlight',
  'next-track': 'skip-forward',
  'turn-pages': 'book-open',
  'tap-loop': 'repeat',
  'music-layer': 'layers',
};

export function HomeEmptyState() {
  const openKeyMapEditor = useOpenKeyMapEditor();
  return (
    <Column $gap="small">
      <EmptyState
        title="No key maps yet"
        message="Pick a button, then choose what it does."
        illustration={
          <Row $wrap $justify="center">
            <KeyCap label="Vol +" size="large" />
            <KeyCap label="A" size="large" isRound />
            <KeyCap label="F5" size="large" />
          </Row>
        }
      >
        <Button
          icon="plus"
          label="Create"
          onPress={() => openKeyMapEditor({ id: NEW_RECORD_ID })}
        />
      </EmptyState>
      <SectionTitle>Or start from an idea</SectionTitle>
      <ListCard>
        {IDEAS.map(({ id, name, description }) => (
          <ListRow
            key={id}
            icon={IDEA_ICONS[id]}
            title={name}
            subtitle={description}
            hasChevron
            onPress={() => openKeyMapEditor({ id: NEW_RECORD_ID, idea: id })}
          />
        ))}
      </ListCard>
    </Column>
  );
}
