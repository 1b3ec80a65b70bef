import { Mark } from "@jackdaw/app/src/common/components/Mark";
import type { NoticeText } from "./launch";

export const Notice = ({ title, detail }: NoticeText) => (
  <main className="notice">
    <Mark size={72} />
    <h1>{title}</h1>
    <p role="status">{detail}</p>
  </main>
);
