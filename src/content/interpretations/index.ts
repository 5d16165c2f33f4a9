import type { RuneId } from '@/domain/rune';

import algiz from './algiz.json';
import ansuz from './ansuz.json';
import berkano from './berkano.json';
import dagaz from './dagaz.json';
import ehwaz from './ehwaz.json';
import eihwaz from './eihwaz.json';
import fehu from './fehu.json';
import gebo from './gebo.json';
import hagalaz from './hagalaz.json';
import ingwaz from './ingwaz.json';
import isa from './isa.json';
import jera from './jera.json';
import kenaz from './kenaz.json';
import laguz from './laguz.json';
import mannaz from './mannaz.json';
import nauthiz from './nauthiz.json';
import othala from './othala.json';
import perthro from './perthro.json';
import raidho from './raidho.json';
import sowilo from './sowilo.json';
import thurisaz from './thurisaz.json';
import tiwaz from './tiwaz.json';
import uruz from './uruz.json';
import wunjo from './wunjo.json';

export const INTERPRETATION_FILES: Record<RuneId, unknown> = {
  fehu,
  uruz,
  thurisaz,
  ansuz,
  raidho,
  kenaz,
  gebo,
  wunjo,
  hagalaz,
  nauthiz,
  isa,
  jera,
  eihwaz,
  perthro,
  algiz,
  sowilo,
  tiwaz,
  berkano,
  ehwaz,
  mannaz,
  laguz,
  ingwaz,
  dagaz,
  othala,
};
