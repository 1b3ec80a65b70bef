import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { startOfISOWeek } from "date-fns/startOfISOWeek";

export const dayOf = (time: number | Date) => lightFormat(time, "yyyy-MM-dd");

/** Monday to Sunday of the week that a time falls in. */
export const daysOfWeek = (time: number) =>
  Array.from({ length: 7 }, (_, offset) =>
    dayOf(addDays(startOfISOWeek(time), offset)),
  );
