export { MyReportsScreen as default } from "@/reports/components/list/MyReportsScreen";
