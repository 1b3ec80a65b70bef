import { Mark } from "@jackdaw/app/src/common/components/Mark";

export interface NoticeText {
  title: string;
  detail: string;
}

/** Says why the app is not on the screen. */
export const Notice = ({ title, detail }: NoticeText) => (
  <>
    <Mark size={72} />
    <h1>{title}</h1>
    <p role="status">{detail}</p>
  </>
);
