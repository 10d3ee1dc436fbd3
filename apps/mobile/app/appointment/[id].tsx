export { AppointmentScreen as default } from '../../src/components/appointment/AppointmentScreen';
