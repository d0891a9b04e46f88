export const DEV_EDITOR_TOKEN = "dev-editor-token";

export const DEV_CENTRE_TOKENS = {
  cofnod: "dev-cofnod-token",
  wwbic: "dev-wwbic-token",
  sewbrec: "dev-sewbrec-token",
  bis: "dev-bis-token",
  rcahmw: "dev-rcahmw-token",
};
