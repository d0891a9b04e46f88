export { TripScreen as default } from "@/trips/components/TripScreen";
