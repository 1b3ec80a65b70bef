import {
  Footer,
  ScrollColumn,
} from "@jackdaw/app/src/common/components/Screen";
import { ScreenHeader } from "@jackdaw/app/src/common/components/ScreenHeader";
import { EmptyState } from "@jackdaw/app/src/common/components/States";
import type { StackRoutes } from "@jackdaw/app/src/common/routes";
import { t } from "@jackdaw/common/translations/translate";
import { useClip } from "../services/useClip";
import { ClipActions } from "./ClipActions";
import { ClipBody } from "./ClipBody";

const NoClip = () => (
  <EmptyState
    icon="text-box-outline"
    title={t("clipDetail.none.title")}
    message={t("clipDetail.none.message")}
  />
);

const OpenClip = ({ id, search }: StackRoutes["ClipDetail"]) => {
  const query = useClip(id);
  if (query.data === null) return <NoClip />;
  return (
    <>
      <ScreenHeader title={t("clipDetail.title")} />
      <ScrollColumn key={id}>
        <ClipBody query={query} search={search} />
      </ScrollColumn>
      {query.data && (
        <Footer>
          <ClipActions clip={query.data} />
        </Footer>
      )}
    </>
  );
};

/** The detail as it stands beside History on a wide screen. */
export const ClipPane = ({ clip }: { clip?: StackRoutes["ClipDetail"] }) =>
  clip ? <OpenClip {...clip} /> : <NoClip />;
