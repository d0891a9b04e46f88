import type { CSSProperties, ReactElement } from "react";
import { useSnapshot } from "valtio";

import { runInBackground } from "@/logging/logFailure";

import { device } from "../device";
import { openNotification } from "../standIns/notifications";
import { sendTestNotice, withdrawTestNotices } from "../standIns/pushChannel";

function clearNotifications(): void {
  device.notifications = [];
}

export function NotificationControls(): ReactElement {
  const { notifications, testNotices } = useSnapshot(device);
  return (
    <section>
      <h2>Notifications</h2>
      <div role="log" aria-label="Notifications" style={listStyle}>
        {notifications.length === 0 && <p>None yet.</p>}
        {notifications
          .map(({ title, body, path }, index) => (
            <button key={index} onClick={() => openNotification(path)} style={notificationStyle}>
              <strong>{title}</strong>
              {`\n${body}`}
            </button>
          ))
          .reverse()}
      </div>
      {notifications.length > 0 && <button onClick={clearNotifications}>Clear the list</button>}
      <button onClick={() => runInBackground("send a test notice", sendTestNotice())}>
        Send a test notice
      </button>
      {testNotices.length > 0 && (
        <button onClick={() => runInBackground("withdraw the test notices", withdrawTestNotices())}>
          Withdraw the test notices
        </button>
      )}
    </section>
  );
}

const listStyle: CSSProperties = {
  display: "grid",
  gap: 6,
  maxHeight: 190,
  overflowY: "auto",
  overflowAnchor: "none",
};

const notificationStyle: CSSProperties = {
  background: "#12262b",
  color: "#fff",
  textAlign: "left",
  whiteSpace: "pre-line",
};
