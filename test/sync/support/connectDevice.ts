import { connectAs } from "../../support/client";

/**
 * Connects a simulated device to the emulators. `close` acts like the end of its process: it removes every listener
 * and ignores later subscriptions, so nothing retries against the terminated Firestore client.
 */
export async function connectDevice(account, ports) {
    const { backend, close } = await connectAs(account, ports);
    const unsubscribers = [];
    let isClosed = false;

    function trackSubscriptions(subscribe) {
        return (...args) => {
            if (isClosed) return () => {};
            const unsubscribe = subscribe(...args);
            unsubscribers.push(unsubscribe);
            return unsubscribe;
        };
    }

    return {
        backend: {
            ...backend,
            directory: {
                watchMemberships: trackSubscriptions(backend.directory.watchMemberships),
                watchSpace: trackSubscriptions(backend.directory.watchSpace),
            },
            transport(spaceId) {
                const transport = backend.transport(spaceId);
                return { ...transport, listen: trackSubscriptions(transport.listen) };
            },
        },
        async close() {
            isClosed = true;
            for (const unsubscribe of unsubscribers) unsubscribe();
            await close();
        },
    };
}
