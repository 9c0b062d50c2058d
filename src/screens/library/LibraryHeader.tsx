import { RoundButton } from "../../components/common/RoundButton";
import { TextButton } from "../../components/common/TextButton";
import { ScreenHeader } from "../../components/navigation/ScreenHeader";
import { TabHeader } from "../../components/navigation/TabHeader";
import { useApp } from "../../hooks/useApp";
import type { RecordKind } from "../../hooks/useLibraryQueries";
import type { SegmentListProps } from "./RecordList";

interface LibraryHeaderProps extends SegmentListProps {
  kind: RecordKind;
  matchCount: number | undefined;
}

export function LibraryHeader({ kind, query, matchCount, selection }: LibraryHeaderProps) {
  const { library } = useApp();
  const { selectedIds, selectIds, endSelection } = selection;

  if (!selectedIds) {
    return (
      <TabHeader
        title="Library"
        trailing={
          matchCount !== 0 && (
            <RoundButton
              label="Select"
              icon="checkmark-circle-outline"
              onPress={() => selectIds([])}
            />
          )
        }
      />
    );
  }

  return (
    <ScreenHeader
      title={`${selectedIds.size} selected`}
      leading={<TextButton label="Cancel" color="textBody" onPress={endSelection} />}
      trailing={
        selectedIds.size === matchCount ? (
          <TextButton label="Deselect all" onPress={() => selectIds([])} />
        ) : (
          <TextButton
            label="Select all"
            onPress={() => library[kind].listIds(query).then(selectIds)}
          />
        )
      }
    />
  );
}
