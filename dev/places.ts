import {networkInterfaces} from 'node:os';

import {Advice} from './database';
import {freePort, type Place} from './serve';

const USUAL_PORTS = {app: 8081, api: 4000, desk: 4001, gateway: 4002};

export type Places = Record<keyof typeof USUAL_PORTS, Place>;

export const urlOf = ({host, port}: Place): string => `http://${host}:${port}`;

export const lanAddress = (): string => {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(link => link?.family === 'IPv4' && !link.internal);
  const address = process.env.LAN_ADDRESS ?? found?.address;
  if (!address) throw new Advice('This machine is on no network. Join the one that the phone is on, or set LAN_ADDRESS.');
  return address;
};

/** With a `lan` address, all that a phone needs is open to the network. The desk never is. */
export const choosePlaces = (lan: string | undefined, environment: NodeJS.ProcessEnv): Places => {
  const place = (name: keyof Places, address: string | undefined): Place => ({
    bind: address ? '0.0.0.0' : '127.0.0.1',
    host: address ?? 'localhost',
    port: Number(environment[`${name.toUpperCase()}_PORT`] ?? USUAL_PORTS[name]),
  });
  return {app: place('app', lan), api: place('api', lan), gateway: place('gateway', lan), desk: place('desk', undefined)};
};

export const refuseTakenPorts = async (places: Places): Promise<void> => {
  for (const [name, place] of Object.entries(places)) {
    await freePort(place).catch(() => {
      throw new Advice(`Port ${place.port} is taken. Stop what is using it, or set ${name.toUpperCase()}_PORT to another.`);
    });
  }
};
