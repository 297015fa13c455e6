import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { useRecords } from '@/contexts/RecordsContext';
import { useServices } from '@/contexts/ServicesContext';
import { createBackup, parseBackup, type BackupError } from '@/domain/backup';
import { addFavorites, listFavorites, planImport } from '@/domain/favorites';

import { useKnownToastIds } from './useFavorites';
import { useTapThrottle } from './useTapThrottle';

/** Long enough for the share sheet to cover the buttons. */
const EXPORT_INTERVAL_MS = 1000;

export interface BackupReport {
  tone: 'success' | 'error';
  title: string;
  text?: string;
}

function hasSucceeded(operation: Promise<void>): Promise<boolean> {
  return operation.then(
    () => true,
    () => false,
  );
}

/** Returns the export and import actions. Each passes its outcome to `onReport`. */
export function useBackup(onReport: (report: BackupReport) => void) {
  const { t } = useTranslation();
  const { clipboard, textSharing } = useServices();
  const store = useRecords().favorites;
  const knownToastIds = useKnownToastIds();
  const throttleExport = useTapThrottle(EXPORT_INTERVAL_MS);
  const throttleImport = useTapThrottle();

  async function exportBackup() {
    const favorites = listFavorites(store.getValue(), knownToastIds);
    const backup = createBackup(favorites.map(({ toastId }) => toastId));
    // Copied first, because some share targets refuse plain text.
    const isCopied = await hasSucceeded(clipboard.writeText(backup));
    if (isCopied) {
      onReport({ tone: 'success', title: t('backup.copied'), text: t('backup.copiedHint') });
    }
    if (await hasSucceeded(textSharing.shareText(backup))) return;
    const text = t(isCopied ? 'backup.onClipboard' : 'backup.notCopied');
    onReport({ tone: 'error', title: t('backup.shareError'), text });
  }

  function describeError(error: BackupError): BackupReport {
    if (error !== 'empty') {
      return { tone: 'error', title: t('backup.invalid'), text: t(`backup.causes.${error}`) };
    }
    // A denied paste prompt on iOS reads as an empty clipboard.
    const text = t(Platform.OS === 'ios' ? 'backup.emptyHintIos' : 'backup.emptyHint');
    return { tone: 'error', title: t('backup.empty'), text };
  }

  async function importBackup() {
    const backup = parseBackup(await clipboard.readText());
    if ('error' in backup) return onReport(describeError(backup.error));

    const plan = planImport(store.getValue(), backup.toastIds, knownToastIds);
    const savedAt = Date.now();
    store.update((current) => addFavorites(current, plan.addedToastIds, savedAt));
    const counts = { added: plan.addedToastIds.length, skipped: plan.skippedCount };
    const text = plan.skippedCount > 0 ? t('backup.skippedHint') : undefined;
    onReport({ tone: 'success', title: t('backup.imported', counts), text });
  }

  return {
    exportBackup: () => throttleExport(exportBackup),
    importBackup: () => throttleImport(importBackup),
  };
}
