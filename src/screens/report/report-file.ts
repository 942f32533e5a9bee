import type { OutgoingFile } from '../../platform/sharing/types';
import { useDropPreview, type WrittenReport } from '../../queries/reports';
import { useDevice } from '../../queries/services';
import { useAppNavigation } from '../routes';

interface ReportFile {
  open(report: WrittenReport): Promise<void>;
  share(report: WrittenReport): Promise<void>;
}

const outgoing = ({ fileKey, fileName }: WrittenReport): OutgoingFile => ({
  key: fileKey,
  name: fileName,
  mimeType: 'application/pdf',
});

export function useReportFile(): ReportFile {
  const { sharing } = useDevice();
  const navigation = useAppNavigation();
  const dropPreview = useDropPreview();

  return {
    share: (report) => sharing.share(outgoing(report)),
    async open(report) {
      const { projectId, fileKey, fileName } = report;
      if (sharing.preview)
        await sharing.preview(outgoing(report)).finally(() => dropPreview(fileKey));
      else navigation.navigate('ReportViewer', { projectId, fileKey, fileName });
    },
  };
}
