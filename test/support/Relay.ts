import { once } from "node:events";
import { connect, createServer, type Server, type Socket } from "node:net";
import { PORTS } from "@/dev/addresses";

/** "deaf" lets requests through and loses the replies. "stalled" holds everything, and delivers it late. */
export const LINK_STATES = ["up", "cut", "deaf", "stalled"] as const;
export type LinkState = (typeof LINK_STATES)[number];

/** One device's network: a loopback relay in front of the emulators. `latency` is added in each direction. */
export class Relay {
    readonly ports = {};
    private state: LinkState = "up";
    private readonly servers: Server[] = [];
    private readonly sockets = new Set<Socket>();
    private readonly held: (() => void)[] = [];

    private constructor(private readonly latency: number) {}

    static async open(latency = 0) {
        const relay = new Relay(latency);
        for (const name of ["auth", "firestore", "functions"]) {
            const server = createServer({ noDelay: true }, (phone) => relay.join(phone, PORTS[name])).listen(
                0,
                "127.0.0.1",
            );
            await once(server, "listening");
            relay.servers.push(server);
            relay.ports[name] = server.address().port;
        }
        return relay;
    }

    set(state: LinkState) {
        this.state = state;
        if (state === "cut") for (const socket of this.sockets) socket.destroy();
        if (state !== "stalled") for (const deliver of this.held.splice(0)) deliver();
    }

    close() {
        this.set("cut");
        for (const server of this.servers) server.close();
    }

    private join(phone: Socket, port: number) {
        if (this.state === "cut") return phone.resetAndDestroy();
        const server = connect({ port, host: "127.0.0.1", noDelay: true });
        for (const [from, to] of [
            [phone, server],
            [server, phone],
        ]) {
            this.sockets.add(from);
            from.on("data", (data) =>
                this.pass(() => (this.state === "deaf" && to === phone ? to.destroy() : to.write(data))),
            );
            from.on("error", () => to.destroy());
            from.on("close", () => this.sockets.delete(from) && this.pass(() => to.end()));
        }
    }

    private pass(deliver: () => void) {
        const arrive = () => (this.state === "stalled" ? this.held.push(deliver) : deliver());
        if (this.latency) setTimeout(arrive, this.latency);
        else arrive();
    }
}
