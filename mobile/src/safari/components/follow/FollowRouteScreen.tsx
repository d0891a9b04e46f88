import type { Route } from "@glannau/core/content/safari";
import { getGeometryBounds } from "@glannau/core/geo/bounds";
import type { ReactElement } from "react";

import { useContentItem } from "@/content/contentStore";
import { useContentText } from "@/content/useContentText";
import type { MapMarker } from "@/services/mapView";
import { TripView } from "@/trips/components/TripView";
import { useTrip } from "@/trips/tripStore";
import { useTheme } from "@/ui/theme";

import { createRouteLine } from "../../routeOverlays";
import { RouteDetailScreen } from "../routes/RouteDetailScreen";
import { Big5ReportRow } from "./Big5ReportRow";
import { RouteGuidance } from "./RouteGuidance";

function RouteTripView({ route }: { route: Route }): ReactElement {
  const { scheme } = useTheme();
  const getText = useContentText();
  const markers = route.waypoints.map((waypoint, index): MapMarker => ({
    id: `waypoint-${index}`,
    point: { lat: waypoint.lat, lon: waypoint.lon },
    icon: index + 1,
    label: getText(waypoint, "name"),
  }));

  return (
    <TripView
      initialBounds={getGeometryBounds(route.line)}
      lines={[createRouteLine(route, scheme)]}
      markers={markers}
      renderGuidance={(fix) => (
        <>
          <RouteGuidance route={route} fix={fix} />
          <Big5ReportRow regionId={route.regionId} />
        </>
      )}
    />
  );
}

/** Shows the trip along the route or, if none is running, the route with its Start button. */
export function FollowRouteScreen({ routeId }: { routeId: string }): ReactElement {
  const route = useContentItem("routes", routeId);
  const trip = useTrip();
  if (trip?.routeId !== routeId) return <RouteDetailScreen routeId={routeId} />;
  // If an editor removes the route during the walk, the user must still be able to end the trip.
  return route ? <RouteTripView route={route} /> : <TripView />;
}
