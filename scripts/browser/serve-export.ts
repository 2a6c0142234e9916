import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import serveHandler from "serve-handler";

export interface ExportServer {
  url: string;
  close(): void;
}

/** Serves a web export on a free loopback port. */
export async function serveExport(directory: string): Promise<ExportServer> {
  const server = createServer((request, response) =>
    serveHandler(request, response, {
      public: directory,
      rewrites: [{ source: "**", destination: "/index.html" }],
      // These file names hold a content hash.
      headers: [
        {
          source: "{_expo,assets}/**",
          headers: [{ key: "Cache-Control", value: "max-age=31536000, immutable" }],
        },
      ],
    }),
  );
  await once(server.listen(0, "127.0.0.1"), "listening");
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
