export { NoticesScreen as default } from "@/notices/components/NoticesScreen";
