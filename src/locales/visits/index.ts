import {agenda} from './agenda';
import {planning} from './planning';
import {record} from './record';
import {report} from './report';
import {route} from './route';

export const visits = {agenda, planning, record, report, route};
