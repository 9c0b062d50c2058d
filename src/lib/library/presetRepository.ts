import type { Connection } from "./connection";
import { createRecordQueries, IN_JSON_ARRAY, writeRow } from "./recordQueries";
import { normalizeSearchText } from "./search";

export interface PromptPreset {
  id: string;
  name: string;
  subject: string;
  style: string | null;
  medium: string | null;
  lighting: string | null;
  mood: string | null;
  framing: string | null;
  palette: string | null;
  extra: string;
  negative: string;
  assembled: string;
  updatedAt: string;
}

export function createPresetRepository(connection: Connection) {
  return {
    ...createRecordQueries<PromptPreset, PromptPreset>(connection, {
      table: "prompt_presets",
      columns: `id, name, subject, style, medium, lighting, mood, framing, palette, extra, negative,
        assembled, updated_at AS updatedAt`,
      order: "updated_at DESC, rowid DESC",
      mapRow: (row) => row,
    }),

    /** Inserts the preset, or replaces the one with the same id. */
    savePreset(preset: PromptPreset): Promise<void> {
      return connection.runTransaction((transaction) =>
        writeRow(transaction, "prompt_presets", {
          id: preset.id,
          name: preset.name,
          subject: preset.subject,
          style: preset.style,
          medium: preset.medium,
          lighting: preset.lighting,
          mood: preset.mood,
          framing: preset.framing,
          palette: preset.palette,
          extra: preset.extra,
          negative: preset.negative,
          assembled: preset.assembled,
          search_text: normalizeSearchText(`${preset.name}\n${preset.assembled}`),
          updated_at: preset.updatedAt,
        }),
      );
    },

    deleteRecords(ids: string[]): Promise<void> {
      return connection.runTransaction((transaction) =>
        transaction.runStatement(`DELETE FROM prompt_presets WHERE id ${IN_JSON_ARRAY}`, [
          JSON.stringify(ids),
        ]),
      );
    },
  };
}
