import { LIMITS } from "@bqs/domain/common";
import type { ImportOptions, ImportResult } from "@bqs/domain/stock-import";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { goBack, showToast } from "@/common/components";
import { pickSpreadsheet, type PickedFile } from "@/common/platform/pickFile";
import { api, formatNumber, refreshAll } from "@/common/services";

interface Attempt {
  file: PickedFile;
  options: ImportOptions;
}

export interface Import {
  file?: PickedFile;
  options: ImportOptions;
  /** The last answer, which stays on screen while the next is on its way. */
  preview?: ImportResult;
  /** Set while a request runs. `sent` goes from 0 to 1. */
  progress?: { sent: number; isSaving: boolean };
  error: Error | null;
  pick(): void;
  change(options: ImportOptions): void;
  save(): void;
}

export function useImport(): Import {
  const { t } = useTranslation();
  const [preview, setPreview] = useState<ImportResult>();
  const [sent, setSent] = useState(0);
  const request = useMutation({
    mutationFn({ file, options: { mapping, ...params } }: Attempt) {
      if ((file.size ?? 0) > LIMITS.fileBytes) throw new Error(t("stockImport.tooLarge"));
      const form = new FormData();
      form.append("mapping", JSON.stringify(mapping ?? {}));
      form.append("file", file.part);
      setSent(0);
      return api.upload<ImportResult>("/stock-items/import", form, { params, onProgress: setSent });
    },
    onSuccess({ stored, created, updated }) {
      if (!stored) return;
      showToast(t("stockImport.done", { created: formatNumber(created), updated: formatNumber(updated) }));
      void refreshAll();
    },
  });
  const { file, options = {} } = request.variables ?? {};

  // Only the latest request calls back, so a slow answer cannot replace a newer one.
  const send = (attempt: Attempt): void =>
    request.mutate(attempt, {
      onSuccess: (result) => (result.stored ? goBack("/stock") : setPreview(result)),
    });

  async function pick(): Promise<void> {
    const picked = await pickSpreadsheet();
    if (!picked) return;
    setPreview(undefined);
    send({ file: picked, options: { dryRun: true } });
  }

  return {
    file,
    options,
    preview,
    progress: request.isPending ? { sent, isSaving: !options.dryRun } : undefined,
    error: request.error,
    pick: () => void pick().catch((error: Error) => showToast(error.message, "danger")),
    change: (changes) => file && send({ file, options: { ...options, ...changes, dryRun: true } }),
    save: () => file && send({ file, options: { ...options, dryRun: false } }),
  };
}
