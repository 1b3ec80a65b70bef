import type { Services } from "@jackdaw/app/src/app/createServices";
import { createRequiredContext } from "../hooks/createRequiredContext";

export const [ServicesContext, useServices] =
  createRequiredContext<Services>("Services");
