import { Button } from "@/components/common/Button";
import { Frame } from "@/components/common/Frame";
import { Spread } from "@/components/common/Layout";
import type { Status } from "@/components/common/States";
import { ItemList } from "@/components/items/ItemList";
import { SearchButton } from "@/components/items/TabTop";
import { useJobStatus } from "@/components/items/useJobStatus";
import { ShutterBar } from "@/components/vision/ShutterBar";
import { TorchSwitch } from "@/components/vision/TorchSwitch";
import { CameraBackdrop, Viewfinder } from "@/components/vision/Viewfinder";
import { useLook } from "@/context/look";
import { useServices } from "@/context/services";
import { useAction } from "@/hooks/useAction";
import { usePhotoTaking } from "@/hooks/usePhotoTaking";
import { useOpenItem } from "@/hooks/useStack";
import { useWords } from "@/hooks/useWords";
import { createCapture } from "@/services/vision/captures";
import { importDocument } from "@/services/vision/documents";
import type { ItemRecord } from "@/utils/records/items";
import { isPending } from "@/utils/records/jobs";
import { TimeSlices } from "@/utils/timeSlices";
import { dateText, titleOf } from "@/utils/wording";

export function VisionScreen() {
  const services = useServices();
  const { t, words } = useWords();
  const { language } = useLook();
  const open = useOpenItem();
  const jobStatus = useJobStatus();
  const importing = useAction();
  const taking = usePhotoTaking({
    multiple: true,
    async keep(photos) {
      const capture = await createCapture(services, photos);
      // Drawing the next screen would hold up the upload, so that sets off first.
      await new TimeSlices(services.device.conditions).rest();
      open(capture);
    },
  });

  const statuses: Record<ItemRecord<"capture">["status"], Status> = {
    described: { tone: "success", text: t("vision.described") },
    failed: { tone: "danger", text: t("jobs.failed") },
    pending: { tone: "warning", icon: "pause-circle-outline", text: t("vision.unfinished") },
  };

  return (
    <Frame place="tab">
      <CameraBackdrop taking={taking} />
      <ItemList
        kind="capture"
        top={<Viewfinder title={t("tabs.Vision.label")} taking={taking} />}
        pinned={<ShutterBar taking={taking} />}
        tools={
          <Spread>
            <TorchSwitch taking={taking} />
            <Button
              {...words("vision.import")}
              variant="text"
              size="small"
              icon="document-attach-outline"
              busy={importing.busy}
              onPress={() =>
                importing.run(() => importDocument(services).then((capture) => capture && open(capture)))
              }
            />
            <SearchButton />
          </Spread>
        }
        heading={t("vision.listHeading")}
        empty={{ icon: "document-text-outline", text: t("vision.empty") }}
        factsOf={(capture) => ({
          icon: capture.pageCount > 1 ? "documents-outline" : "document-text-outline",
          label: titleOf(t, capture),
          details: [
            dateText(t, language, capture.createdAt),
            capture.pageCount > 1 && t("vision.pageCount", { count: capture.pageCount }),
            capture.questionCount > 0 && t("vision.questionCount", { count: capture.questionCount }),
          ],
          status:
            jobStatus(capture.jobs.find(isPending)) ??
            statuses[capture.errorCode === "password_required" ? "pending" : capture.status],
        })}
      />
    </Frame>
  );
}
