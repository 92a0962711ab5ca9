import { formatPhone } from '#domain/formatPhone.js';
import { formatTruckNumber } from '#domain/typed/truckNumber.js';
import { dotted, formatTruckType, formatWeight } from '../../../format';
import { DriverSheet, TruckSheet } from './FleetSheets';

/** Trucks and drivers are listed, picked and edited alike. This is what differs. */
export const FLEET_KINDS = {
  truck: {
    list: 'trucks',
    icon: 'truck-outline',
    Sheet: TruckSheet,
    nameOf: ({ number }) => formatTruckNumber(number),
    detailsOf: ({ type, capacityKg }) => dotted(formatTruckType(type), formatWeight(capacityKg)),
  },
  driver: {
    list: 'drivers',
    icon: 'steering',
    Sheet: DriverSheet,
    nameOf: ({ name }) => name,
    detailsOf: ({ phone }) => formatPhone(phone),
  },
};
