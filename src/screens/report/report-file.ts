import { extensionOf, mediaTypeOf } from '../../domain/file-key';
import { countOf, showBytes } from '../../domain/text';
import type { OutgoingFile } from '../../platform/sharing/types';
import type { WrittenReport } from '../../queries/report-writing';
import { useDropPreview } from '../../queries/reports';
import { useDevice } from '../../queries/services';
import { useAppNavigation } from '../routes';

const outgoing = ({ fileKey, fileName }: WrittenReport): OutgoingFile => ({
  key: fileKey,
  name: fileName,
  mimeType: mediaTypeOf(fileKey),
});

export function summaryOf({
  itemCount,
  includedComplete,
  sizeBytes,
  label,
}: WrittenReport): string {
  // A file of rooms or readings is not an empty one.
  if (itemCount === 0 && label) return showBytes(sizeBytes);
  return `${countOf(itemCount, includedComplete ? 'item' : 'open item')} · ${showBytes(sizeBytes)}`;
}

interface ReportFile {
  open(report: WrittenReport): Promise<void>;
  share(report: WrittenReport): Promise<void>;
}

export function useReportFile(): ReportFile {
  const { sharing } = useDevice();
  const navigation = useAppNavigation();
  const dropPreview = useDropPreview();

  return {
    share: (report) => sharing.share(outgoing(report)),
    async open(report) {
      const { projectId, fileKey, fileName } = report;
      const file = outgoing(report);
      if (sharing.preview) await sharing.preview(file).finally(() => dropPreview(fileKey));
      else if (extensionOf(fileKey) !== 'pdf') await sharing.share(file);
      else navigation.navigate('ReportViewer', { projectId, fileKey, fileName });
    },
  };
}
