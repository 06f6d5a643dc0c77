import { account } from './account';
import { adminHome } from './adminHome';
import { auth } from './auth';
import { batches } from './batches';
import { camera } from './camera';
import { claims } from './claims';
import { common, tabs, time } from './common';
import { errors, fieldErrors, validation } from './errors';
import { fraudAlerts } from './fraudAlerts';
import { history } from './history';
import { home } from './home';
import { leaderboard } from './leaderboard';
import { mechanics } from './mechanics';
import { notifications } from './notifications';
import { parts } from './parts';
import { print } from './print';
import { redeem } from './redeem';
import { refer } from './refer';
import { reports } from './reports';
import { scan } from './scan';
import { settings } from './settings';
import { verify } from './verify';

export const hi = {
    account,
    adminHome,
    auth,
    batches,
    camera,
    claims,
    common,
    errors,
    fieldErrors,
    fraudAlerts,
    history,
    home,
    leaderboard,
    mechanics,
    notifications,
    parts,
    print,
    redeem,
    refer,
    reports,
    scan,
    settings,
    tabs,
    time,
    validation,
    verify
};
