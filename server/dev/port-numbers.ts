export const API_PORT = Number(process.env.PORT ?? 3000);
export const APP_PORT = Number(process.env.APP_PORT ?? 8081);
