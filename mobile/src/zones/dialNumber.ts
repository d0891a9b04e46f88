import { openLink } from "@/ui/openLink";

/** Opens the phone's dialler on `phoneNumber`. A `tel:` URL cannot contain spaces. */
export function dialNumber(phoneNumber: string): void {
  openLink(`tel:${phoneNumber.replace(/ /g, "")}`);
}
