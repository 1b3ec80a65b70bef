import type { NoticeText } from "./launch";

export const Notice = ({ title, detail }: NoticeText) => (
  <main className="notice">
    <h1>{title}</h1>
    <p role="status">{detail}</p>
  </main>
);
